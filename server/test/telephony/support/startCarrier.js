import { once } from 'node:events';
import smpp from 'smpp';

const ESM_CLASSES = { receipt: 0x04, userDataHeader: 0x40 };
const UCS2_DATA_CODING = 8;

/**
 * Starts an SMPP server in the role of the carrier. `submissions` are the segments that it has accepted. It
 * refuses to bind between `cutLink()` and `restoreLink()`.
 */
export async function startCarrier() {
  const submissions = [];
  let boundSession = null;
  let isLinkUp = true;

  const server = smpp.createServer((session) => {
    session.on('error', () => session.destroy());
    session.on('enquire_link', (pdu) => session.send(pdu.response()));
    session.on('bind_transceiver', (pdu) => {
      if (!isLinkUp) return session.destroy();
      session.send(pdu.response());
      boundSession = session;
    });
    session.on('submit_sm', (pdu) => {
      const id = String(submissions.length + 1);
      submissions.push({
        id,
        from: pdu.source_addr,
        to: pdu.destination_addr,
        text: pdu.short_message.message,
      });
      session.send(pdu.response({ message_id: id }));
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const deliver = (from, to, fields) =>
    new Promise((resolve) =>
      boundSession.deliver_sm({ source_addr: from, destination_addr: to, ...fields }, resolve),
    );

  return {
    port: server.address().port,
    submissions,
    isBound: () => boundSession !== null,
    sendText: (from, to, text) => deliver(from, to, { short_message: text }),
    sendReceipt: ({ id, from, to }) =>
      deliver(to, from, {
        esm_class: ESM_CLASSES.receipt,
        short_message: `id:${id} sub:001 dlvrd:001 submit date:3106111900 done date:3106111900 stat:DELIVRD err:000 text:`,
      }),
    /** Sends `parts` as one concatenated UCS-2 text, last part first. */
    async sendMultipartText(from, to, parts) {
      for (const [index, part] of [...parts.entries()].reverse()) {
        const header = Buffer.from([5, 0, 3, 1, parts.length, index + 1]);
        await deliver(from, to, {
          esm_class: ESM_CLASSES.userDataHeader,
          data_coding: UCS2_DATA_CODING,
          short_message: Buffer.concat([header, Buffer.from(part, 'utf16le').swap16()]),
        });
      }
    },
    cutLink() {
      isLinkUp = false;
      boundSession.destroy();
      boundSession = null;
    },
    restoreLink() {
      isLinkUp = true;
    },
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
