import { useState } from 'react';
import { LiveModel, type LiveModelProps } from './LiveModel';
import { Stage } from './Stage';

/** The interactive view of a model file, with its controls and states. It fills its parent. */
export function ModelViewer(props: Omit<LiveModelProps, 'onRetry'>) {
  const [retryCount, setRetryCount] = useState(0);
  const { bookmark, relativePath } = props.source.reference;

  return (
    <Stage>
      <LiveModel
        {...props}
        key={[retryCount, bookmark, relativePath].join()}
        onRetry={() => setRetryCount(retryCount + 1)}
      />
    </Stage>
  );
}
