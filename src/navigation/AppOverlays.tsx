import { LibraryDialogs } from '@/components/libraries/LibraryDialogs';

/** App-wide sheets and listeners. They mount once navigation is ready, so they may navigate at once. */
export function AppOverlays() {
  return (
    <>
      <LibraryDialogs />
    </>
  );
}
