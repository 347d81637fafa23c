import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { useCommunityInvalidation, usePagedList } from '@/entities/community';
import { useSession } from '@/entities/session';
import {
  decideModerationCase,
  getListModerationCasesQueryKey,
  listModerationCases,
  toApiError,
  type CaseRead,
  type ModerationAction,
} from '@/shared/api';
import { useLiveTopic } from '@/shared/live';
import { showToast } from '@/shared/ui';

import { ACTION_TEXTS } from '../config/decision-texts';
import { getCaseNoun } from '../lib/get-case-noun';
import { ModerationQueueScreen } from './ModerationQueueScreen';
import { ModeratorsOnlyScreen } from './ModeratorsOnlyScreen';
import { RemovalSheet, type Removal } from './RemovalSheet';

function ModerationQueue(): ReactNode {
  const navigation = useNavigation();
  const invalidateCommunity = useCommunityInvalidation();
  const [isDecided, setIsDecided] = useState(false);
  const [removal, setRemoval] = useState<Removal | null>(null);
  const cases = usePagedList(getListModerationCasesQueryKey({ isDecided }), (cursor, signal) =>
    listModerationCases({ isDecided, cursor }, signal),
  );
  useLiveTopic('moderation', cases.refetchItems);

  async function sendDecision(item: CaseRead, action: ModerationAction, note = ''): Promise<void> {
    await decideModerationCase(item.id, action, { note, replacesDecision: item.decision !== null });
    invalidateCommunity();
    showToast({
      message: `The ${getCaseNoun(item)} is ${ACTION_TEXTS[action].outcome.toLowerCase()}`,
    });
  }
  const approval = useMutation({
    mutationFn: (item: CaseRead) => sendDecision(item, 'approve'),
    onError: (error) => showToast({ message: toApiError(error).message, isError: true }),
  });

  return (
    <>
      <ModerationQueueScreen
        cases={cases}
        isDecided={isDecided}
        approvingId={approval.isPending ? approval.variables.id : null}
        onIsDecidedChange={setIsDecided}
        onDecide={(item, action) =>
          action === 'approve' ? approval.mutate(item) : setRemoval({ item, action })
        }
        onOpenPlace={(placeId) => navigation.navigate('PlaceDetail', { placeId })}
        onOpenItinerary={(sharedItineraryId) =>
          navigation.navigate('SharedItinerary', { sharedItineraryId })
        }
        onBack={navigation.goBack}
      />
      <RemovalSheet removal={removal} onConfirm={sendDecision} onClose={() => setRemoval(null)} />
    </>
  );
}

export function ModerationQueuePage(): ReactNode {
  const navigation = useNavigation();
  const { user } = useSession();
  return user?.isModerator ? (
    <ModerationQueue />
  ) : (
    <ModeratorsOnlyScreen onBack={navigation.goBack} />
  );
}
