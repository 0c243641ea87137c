import type { FallbackProps } from 'react-error-boundary';
import { FatalMessage } from './FatalMessage';

export function CrashMessage({ error, resetErrorBoundary }: FallbackProps) {
  return (
    <FatalMessage
      title="Something went wrong"
      message="Your catalog and your files are safe."
      error={error}
      onRetry={resetErrorBoundary}
    />
  );
}
