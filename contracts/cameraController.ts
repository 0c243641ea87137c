import type { CameraPose, Viewport } from './camera';
import {
  getInertiaDrag,
  getInertiaDurationMs,
  interpolatePose,
  panPose,
  rotatePose,
  zoomPose,
  type ScreenVector,
} from './cameraMotion';

const TRANSITION_DURATION_MS = 380;

interface CameraAnimation {
  durationMs: number;
  getPose(elapsedMs: number): CameraPose;
  /** Null until the animation's first frame. */
  startMs: number | null;
}

interface CameraControllerOptions {
  initialPose: CameraPose;
  /** Has the contract of requestAnimationFrame. */
  requestFrame(callback: (timeMs: number) => void): void;
  /** Called at most once a frame, and only after a change. */
  onPoseChange(pose: CameraPose): void;
}

/** Turns gestures into camera poses, and animates inertia and transitions between views. */
export class CameraController {
  private pose: CameraPose;
  private animation: CameraAnimation | null = null;
  private isFrameRequested = false;

  constructor(private readonly options: CameraControllerOptions) {
    this.pose = options.initialPose;
  }

  getPose(): CameraPose {
    return this.pose;
  }

  rotateBy(drag: ScreenVector): void {
    this.setPose(rotatePose(this.pose, drag));
  }

  panBy(drag: ScreenVector, viewport: Viewport): void {
    this.setPose(panPose(this.pose, drag, viewport));
  }

  zoomBy(scale: number, focus: ScreenVector, viewport: Viewport): void {
    this.setPose(zoomPose(this.pose, scale, focus, viewport));
  }

  setPose(pose: CameraPose): void {
    this.stopAnimation();
    this.pose = pose;
    this.scheduleFrame();
  }

  /** Keeps rotating after a release at velocity (points per second), slowing to a stop. */
  startInertia(velocity: ScreenVector): void {
    const start = this.pose;
    this.startAnimation(getInertiaDurationMs(velocity), elapsedMs =>
      rotatePose(start, getInertiaDrag(velocity, elapsedMs)),
    );
  }

  animateTo(end: CameraPose): void {
    const start = this.pose;
    this.startAnimation(TRANSITION_DURATION_MS, elapsedMs => {
      const easedFraction = 1 - (1 - elapsedMs / TRANSITION_DURATION_MS) ** 3;
      return interpolatePose(start, end, easedFraction);
    });
  }

  stopAnimation(): void {
    this.animation = null;
  }

  private startAnimation(
    durationMs: number,
    getPose: CameraAnimation['getPose'],
  ): void {
    this.animation = { durationMs, getPose, startMs: null };
    this.scheduleFrame();
  }

  private scheduleFrame(): void {
    if (this.isFrameRequested) return;
    this.isFrameRequested = true;
    this.options.requestFrame(timeMs => {
      this.isFrameRequested = false;
      this.advanceAnimation(timeMs);
      this.options.onPoseChange(this.pose);
    });
  }

  private advanceAnimation(timeMs: number): void {
    const { animation } = this;
    if (!animation) return;
    animation.startMs ??= timeMs;
    const elapsedMs = Math.min(
      timeMs - animation.startMs,
      animation.durationMs,
    );
    this.pose = animation.getPose(elapsedMs);
    if (elapsedMs < animation.durationMs) {
      this.scheduleFrame();
    } else {
      this.stopAnimation();
    }
  }
}
