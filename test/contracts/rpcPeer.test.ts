import { ModelFormatError } from '@contracts/analysis';
import { AbortError, defineMethod } from '@contracts/rpc';
import { RpcPeer } from '@contracts/rpcPeer';

const DOUBLE = defineMethod('double');

function connectPeers() {
  const caller = new RpcPeer(message => callee.receiveMessage(message));
  const callee = new RpcPeer(message => caller.receiveMessage(message));
  return { caller, callee };
}

it('matches replies that arrive out of order to their calls', async () => {
  const { caller, callee } = connectPeers();
  const replies = [];
  callee.handle(
    DOUBLE,
    value => new Promise(resolve => replies.unshift(() => resolve(value * 2))),
  );
  const results = Promise.all([caller.call(DOUBLE, 1), caller.call(DOUBLE, 2)]);
  replies.forEach(sendReply => sendReply());
  expect(await results).toEqual([2, 4]);
});

it('keeps the code of a ModelFormatError', async () => {
  const { caller, callee } = connectPeers();
  callee.handle(DOUBLE, () =>
    Promise.reject(new ModelFormatError('emptyFile', 'fileSize is 0')),
  );
  await expect(caller.call(DOUBLE, 1)).rejects.toMatchObject({
    name: 'ModelFormatError',
    code: 'emptyFile',
  });
});

it('rejects a call to a method without a handler', async () => {
  await expect(connectPeers().caller.call(DOUBLE, 1)).rejects.toThrow(
    'No handler for method double',
  );
});

it('carries progress back through a forwarding peer', async () => {
  const [near, far] = [connectPeers(), connectPeers()];
  near.callee.forwardUnhandledRequests(far.caller);
  far.callee.handle(DOUBLE, (_, { onProgress }) => onProgress(0.5));
  const onProgress = jest.fn();
  await near.caller.call(DOUBLE, 1, { onProgress });
  expect(onProgress.mock.calls).toEqual([[0.5]]);
});

it("aborts the handler's signal when the call is aborted", async () => {
  const { caller, callee } = connectPeers();
  const handler = jest.fn(() => new Promise(() => {}));
  callee.handle(DOUBLE, handler);
  const controller = new AbortController();
  const call = caller.call(DOUBLE, 1, { signal: controller.signal });
  controller.abort();
  await expect(call).rejects.toBeInstanceOf(AbortError);
  expect(handler.mock.calls[0][1].signal.aborted).toBe(true);
});

it('sends no reply to a request from before a reset', async () => {
  const sendMessage = jest.fn();
  const peer = new RpcPeer(sendMessage);
  peer.handle(DOUBLE, async value => value * 2);
  peer.receiveMessage({
    kind: 'request',
    requestId: 1,
    method: 'double',
    params: 1,
  });
  peer.reset(new Error('The page terminated'));
  peer.receiveMessage({
    kind: 'request',
    requestId: 1,
    method: 'double',
    params: 5,
  });
  await new Promise(setImmediate);
  expect(sendMessage.mock.calls).toEqual([
    [{ kind: 'result', requestId: 1, result: 10 }],
  ]);
});
