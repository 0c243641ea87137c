import { act, render } from '@testing-library/react-native';
import { useEffect, useImperativeHandle } from 'react';
import { defineMethod } from '@contracts/rpc';
import { EngineHost } from '@/components/engine/EngineHost';
import { createEngineConnection } from '@/engineClient/engineConnection';

it('sends calls to a new page after the first terminates', async () => {
  const connection = createEngineConnection();
  const pages = [];

  /** Answers each request with the number of its page. */
  function NumberedPage({ ref, onMessage, onTerminated }) {
    useImperativeHandle(ref, () => {
      const result = pages.push({ terminate: onTerminated });
      return {
        postMessage: json =>
          onMessage(
            JSON.stringify({
              kind: 'result',
              requestId: JSON.parse(json).requestId,
              result,
            }),
          ),
      };
    }, [onMessage, onTerminated]);
    useEffect(() => onMessage(JSON.stringify({ kind: 'ready' })), [onMessage]);
    return null;
  }

  render(<EngineHost WebHost={NumberedPage} connection={connection} />);
  act(() => pages[0].terminate());
  expect(await connection.call(defineMethod('getPageNumber'), null)).toBe(2);
});
