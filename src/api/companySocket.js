import { Socket } from 'phoenix';

/**
 * Joins the channel of `companyId`. The phoenix client reconnects and rejoins
 * with its own backoff, and calls `onJoin` after each join.
 *
 * `onDisconnect` is called once when a joined channel is lost, not after each
 * failed attempt to reconnect.
 *
 * @returns {() => void} Closes the socket without calling `onDisconnect`.
 */
export function connectCompanySocket({
  apiUrl,
  token,
  companyId,
  onJoin,
  onRecordChanged,
  onDisconnect,
}) {
  const socket = new Socket(`${apiUrl.replace(/^http/, 'ws')}/socket`, {
    authToken: token,
  });
  const channel = socket.channel(`company:${companyId}`);
  let isJoined = false;

  function handleChannelLoss() {
    if (isJoined) {
      isJoined = false;
      onDisconnect();
    }
  }

  channel.on('record_changed', ({ cursor }) => onRecordChanged(cursor));
  channel.onError(handleChannelLoss);
  channel.onClose(handleChannelLoss);
  socket.connect();
  channel.join().receive('ok', () => {
    isJoined = true;
    onJoin();
  });

  return function disconnect() {
    isJoined = false;
    channel.leave();
    socket.disconnect();
  };
}
