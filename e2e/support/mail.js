const { once } = require('events');
const fs = require('fs');
const path = require('path');
const { simpleParser } = require('mailparser');
const { SMTPServer } = require('smtp-server');
const { waitUntil } = require('./waitUntil');

const TEMPORARY_FAILURE = Object.assign(new Error('Try again later'), {
  responseCode: 451,
});

// Messages are files, because Playwright's workers are separate processes.
function getInboxDirectory(mailDirectory, email) {
  const directory = path.join(
    mailDirectory,
    encodeURIComponent(email.toLowerCase()),
  );
  fs.mkdirSync(directory, { recursive: true });
  return directory;
}

async function storeMessage(mailDirectory, stream, recipients) {
  const { subject, text } = await simpleParser(stream);
  for (const { address } of recipients) {
    const temporaryPath = path.join(mailDirectory, 'incoming.json');
    const inboxDirectory = getInboxDirectory(mailDirectory, address);
    fs.writeFileSync(temporaryPath, JSON.stringify({ subject, text }));
    fs.renameSync(
      temporaryPath,
      path.join(inboxDirectory, `${Date.now()}.json`),
    );
  }
}

async function startSmtpServer(mailDirectory) {
  const refusalCallbacks = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onMailFrom(address, session, callback) {
      const onRefused = refusalCallbacks.shift();
      onRefused?.();
      callback(onRefused && TEMPORARY_FAILURE);
    },
    onData(stream, { envelope }, callback) {
      storeMessage(mailDirectory, stream, envelope.rcptTo).then(
        () => callback(),
        callback,
      );
    },
  });
  const server = smtpServer.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `smtp://127.0.0.1:${server.address().port}`,
    /** Answers the next delivery with TEMPORARY_FAILURE, and resolves then. */
    refuseNextMessage: () =>
      new Promise(resolve => refusalCallbacks.push(resolve)),
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}

/** Waits for the oldest unread message to email, and returns its {subject, text}. */
async function readMail({ mailDirectory }, email) {
  const inboxDirectory = getInboxDirectory(mailDirectory, email);
  const fileName = await waitUntil(
    () => fs.readdirSync(inboxDirectory).sort()[0],
    {
      description: `a message to ${email}`,
    },
  );
  const messagePath = path.join(inboxDirectory, fileName);
  const message = JSON.parse(fs.readFileSync(messagePath, 'utf8'));
  fs.rmSync(messagePath);
  return message;
}

/** Reads the messages to email until one contains a sign-in code. */
async function readMailedCode(stack, email) {
  const { text } = await readMail(stack, email);
  return text.match(/\b\d{6}\b/)?.[0] ?? readMailedCode(stack, email);
}

module.exports = { readMailedCode, startSmtpServer };
