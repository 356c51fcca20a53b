// The newest messages in the development server's SMTP sink.

import axios from 'axios';
import { usePolledValue } from './usePolledValue';

const VISIBLE_MESSAGE_COUNT = 3;

interface MailMessage {
  recipient: string;
  text: string;
  receivedAt: string;
}

async function fetchMessages(): Promise<MailMessage[]> {
  const { data } = await axios.get<{ messages: MailMessage[] }>(
    '/api/dev/mailbox'
  );
  return data.messages.toSorted((a, b) =>
    b.receivedAt.localeCompare(a.receivedAt)
  );
}

export function Mailbox() {
  const messages = usePolledValue(fetchMessages);
  return (
    <section>
      <h2>Mailbox</h2>
      <p>
        {messages
          ? 'Sign in with any address, or as moderator@example.com.'
          : 'Waiting for the server…'}
      </p>
      <ul>
        {messages
          ?.slice(0, VISIBLE_MESSAGE_COUNT)
          .map(({ recipient, text, receivedAt }) => (
            <li key={receivedAt}>
              {recipient} <strong>{text.match(/\d{6}/)}</strong>
            </li>
          ))}
      </ul>
    </section>
  );
}
