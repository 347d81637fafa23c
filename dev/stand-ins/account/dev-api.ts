import { sendRequest } from '@/shared/api/http-client';

export type ReceivedEmail = { recipient: string; code: string; receivedAt: string };

/** Posts to one of the dev server's routes, which the OpenAPI file leaves out. */
export function postDevRequest<Body>(path: string, data?: object): Promise<Body> {
  return sendRequest({ method: 'POST', url: `/dev${path}`, data });
}

/** Returns the newest e-mails first. */
export function listReceivedEmails(): Promise<ReceivedEmail[]> {
  return sendRequest({ method: 'GET', url: '/dev/mailbox' });
}
