import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { PropsWithChildren } from 'react';
import { StatusMessage } from './StatusMessage';

interface LoadFailureProps extends PropsWithChildren {
  title: string;
  message?: string;
  onRetry(): void;
}

export function LoadFailure({
  title,
  message = 'Your catalog and your files are unchanged.',
  onRetry,
  children,
}: LoadFailureProps) {
  return (
    <StatusMessage
      icon={CircleAlert}
      iconColor="danger"
      title={title}
      message={message}
      action={{ label: 'Try again', icon: RotateCw, onPress: onRetry }}
    >
      {children}
    </StatusMessage>
  );
}
