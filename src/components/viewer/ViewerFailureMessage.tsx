import type { LucideIcon } from 'lucide-react-native';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import FileX from 'lucide-react-native/icons/file-x';
import Layers from 'lucide-react-native/icons/layers';
import MonitorOff from 'lucide-react-native/icons/monitor-off';
import { StatusMessage } from '@/components/common';
import { getModelErrorText } from '@contracts/modelErrorText';
import type { ViewerFailure } from '@/engineClient/viewerSession';
import type { ChapterId } from '@/handbook/types';

interface ViewerFailureMessageProps {
  failure: ViewerFailure;
  onRetry?(): void;
  onLocateFile?(): void;
  onClose?(): void;
}

interface FailureDescription {
  icon: LucideIcon;
  title: string;
  message: string;
  recoveryAction: 'retry' | 'locate' | 'close';
  chapterId?: ChapterId;
}

function describeFailure(failure: ViewerFailure): FailureDescription {
  switch (failure.reason) {
    case 'unreadable':
      return {
        icon: FileX,
        title: 'This file can’t be shown',
        message: getModelErrorText(failure.code),
        chapterId: 'importing',
        recoveryAction: 'close',
      };
    case 'noGeometry':
      return {
        icon: Layers,
        title: 'No 3D model in this file',
        message:
          'It was sliced for a printer and holds only print instructions. Open the original project to see the model.',
        recoveryAction: 'close',
      };
    case 'missing':
      return {
        icon: FileQuestionMark,
        title: 'File not found',
        message:
          'It was moved or deleted, or Meshfolio no longer has access to it.',
        recoveryAction: 'locate',
        chapterId: 'missing-files',
      };
    case 'readFailed':
      return {
        icon: FileX,
        title: 'Couldn’t read the file',
        message:
          'If it’s in a cloud drive, check your connection and try again.',
        recoveryAction: 'retry',
      };
    case 'graphicsLost':
      return {
        icon: MonitorOff,
        title: 'The 3D view was interrupted',
        message:
          'This device’s graphics stopped drawing it. Your file is unchanged.',
        recoveryAction: 'retry',
      };
    case 'terminated':
      return {
        icon: MonitorOff,
        title: 'The preview stopped',
        message:
          'This device may be low on memory. Close other apps and try again.',
        recoveryAction: 'retry',
      };
  }
}

export function ViewerFailureMessage({
  failure,
  onRetry,
  onLocateFile,
  onClose,
}: ViewerFailureMessageProps) {
  const { recoveryAction, ...description } = describeFailure(failure);
  const actions = {
    retry: onRetry && { label: 'Try again', onPress: onRetry },
    locate: onLocateFile && { label: 'Find file', onPress: onLocateFile },
    close: onClose && { label: 'Go back', onPress: onClose },
  };
  return (
    <StatusMessage
      {...description}
      iconColor="warning"
      action={actions[recoveryAction] ?? actions.retry}
    />
  );
}
