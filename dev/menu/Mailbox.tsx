import { useQuery } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLinkRequest } from '@/pages/email-sign-in/model/link-request-store';
import { joinDetails } from '@/shared/lib';
import { navigationRef } from '@/shared/navigation';
import { Button, ListGroup, ListRow } from '@/shared/ui';

import { listReceivedEmails, type ReceivedEmail } from '../stand-ins/account/dev-api';

function useReceivedEmails(): ReceivedEmail[] {
  const sentAtMs = useLinkRequest((request) => request.sentAtMs);
  return (
    useQuery({ queryKey: ['dev-mailbox', sentAtMs], queryFn: listReceivedEmails, staleTime: 0 })
      .data ?? []
  );
}

function openSignInLink({ code }: ReceivedEmail): void {
  navigationRef.navigate('EmailSignIn', { code });
}

export function MailboxGroup({ onClose }: { onClose: () => void }): ReactNode {
  const emails = useReceivedEmails().slice(0, 3);
  return (
    <ListGroup title="Mailbox">
      {emails.length === 0 && (
        <ListRow icon="email-outline" title="No mail yet" subtitle="Sign-in links arrive here" />
      )}
      {emails.map((email) => (
        <ListRow
          key={email.code}
          icon="email-outline"
          title={email.recipient}
          subtitle={joinDetails(email.code, dayjs(email.receivedAt).format('h:mm a'))}
          onPress={() => {
            onClose();
            openSignInLink(email);
          }}
        />
      ))}
    </ListGroup>
  );
}

function OpenLinkButton(): ReactNode {
  const insets = useSafeAreaInsets();
  const recipient = useLinkRequest((request) => request.email);
  const email = useReceivedEmails().find((received) => received.recipient === recipient);
  if (!email) return null;
  return (
    <View className="absolute right-4" style={{ top: insets.top + 10 }}>
      <Button
        label="Dev mail: open link"
        icon="email-open-outline"
        variant="inverse"
        size="small"
        onPress={() => openSignInLink(email)}
      />
    </View>
  );
}

/** Stands in for a mail app's notification, while the e-mail sign-in screen is open. */
export function MailNotification(): ReactNode {
  const [routeName, setRouteName] = useState<string>();
  useEffect(
    () =>
      navigationRef.addListener('state', () => setRouteName(navigationRef.getCurrentRoute()?.name)),
    [],
  );
  return routeName === 'EmailSignIn' && <OpenLinkButton />;
}
