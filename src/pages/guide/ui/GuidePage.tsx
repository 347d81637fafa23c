import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { openPaywall, useHasCapability } from '@/entities/entitlement';
import { useSession } from '@/entities/session';
import { AddToItinerarySheet, usePlaceDayLabels } from '@/features/add-to-itinerary';
import { ReportSheet } from '@/features/report-content';
import { useStartItinerary } from '@/features/start-itinerary';
import { useVoiceInput } from '@/features/voice-input';
import { useIsOffline, type PlaceRead } from '@/shared/api';
import { usePreferences } from '@/shared/preferences';
import { confirmAction } from '@/shared/ui';

import { formatReportText } from '../lib/format-report-text';
import { MAX_MESSAGE_LENGTH } from '../model/guide-request';
import { createProposalItinerary } from '../model/proposal-itinerary';
import { useConversation } from '../model/use-conversation';
import { useSpokenReplies } from '../model/use-spoken-replies';
import { GuideScreen } from './GuideScreen';
import { LockedGuideScreen } from './LockedGuideScreen';

function UnlockedGuide({ userId, onBack }: { userId: string; onBack: () => void }): ReactNode {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const isVoiceReplyEnabled = usePreferences((preferences) => preferences.isVoiceReplyEnabled);
  const dayLabels = usePlaceDayLabels();
  const startItinerary = useStartItinerary();
  const conversation = useConversation(userId, useSpokenReplies());
  const [draft, setDraft] = useState('');
  const [placeToAdd, setPlaceToAdd] = useState<PlaceRead | null>(null);
  const [reportText, setReportText] = useState<string | null>(null);

  function appendToDraft(text: string): void {
    setDraft((current) => `${current.trim()} ${text}`.trim().slice(0, MAX_MESSAGE_LENGTH));
  }
  const voice = useVoiceInput(appendToDraft);

  async function confirmNewChat(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Start a new chat?',
      message: 'This conversation will be deleted from your phone. Trips you accepted are kept.',
      confirmLabel: 'Delete and start again',
      isDestructive: true,
    });
    if (isConfirmed) conversation.clearMessages();
  }

  return (
    <>
      <GuideScreen
        conversation={conversation}
        voice={voice}
        draft={draft}
        dayLabels={dayLabels}
        isOffline={isOffline}
        isVoiceReplyEnabled={isVoiceReplyEnabled}
        onDraftChange={setDraft}
        onCancel={() => appendToDraft(conversation.cancelMessage())}
        onVoiceReplyChange={(isOn) => usePreferences.setState({ isVoiceReplyEnabled: isOn })}
        onAccept={(proposal) => startItinerary(createProposalItinerary(proposal))}
        onOpenPlace={(place) => navigation.navigate('PlaceDetail', { placeId: place.id })}
        onAddPlace={setPlaceToAdd}
        onReport={(message) => setReportText(formatReportText(message))}
        onNewChat={confirmNewChat}
        onBack={onBack}
      />
      <AddToItinerarySheet place={placeToAdd} onClose={() => setPlaceToAdd(null)} />
      <ReportSheet
        target={reportText === null ? null : { targetType: 'guideReply', text: reportText }}
        onClose={() => setReportText(null)}
      />
    </>
  );
}

export function GuidePage(): ReactNode {
  const navigation = useNavigation();
  const { user } = useSession();
  const isUnlocked = useHasCapability('guide');

  /** A link can open the guide first, with no screen behind it and no tab bar. */
  function leaveGuide(): void {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.navigate('Tabs', { screen: 'Home' });
  }

  if (!isUnlocked || !user) {
    return <LockedGuideScreen onUnlock={() => openPaywall('guide')} onBack={leaveGuide} />;
  }
  return <UnlockedGuide key={user.id} userId={user.id} onBack={leaveGuide} />;
}
