import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { keepPreviousData, skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { useCommunityInvalidation } from '@/entities/community';
import { checkPlaceSubmission, type Coordinates } from '@/shared/api';
import { useDebouncedValue } from '@/shared/lib';
import { showToast, useBackHandler } from '@/shared/ui';

import { createSubmitter } from '../api/create-submitter';
import { MAX_NAME_LENGTH } from '../model/submission-form';
import { useSubmissionForm } from '../model/use-submission-form';
import { DetailsScreen } from './DetailsScreen';
import { PinScreen } from './PinScreen';

const CHECK_DEBOUNCE_MS = 400;

export function SubmitPlacePage(): ReactNode {
  const navigation = useNavigation();
  const invalidateCommunity = useCommunityInvalidation();
  const { form, updateForm, addPhotos, discardDraft } = useSubmissionForm();
  const { position } = form;
  const [isPinConfirmed, setIsPinConfirmed] = useState(position !== null);
  const [sendSubmission] = useState(createSubmitter);
  useBackHandler(useIsFocused() && isPinConfirmed, () => setIsPinConfirmed(false));

  const name = useDebouncedValue(form.name.slice(0, MAX_NAME_LENGTH), CHECK_DEBOUNCE_MS);
  const checkRequest = position && { ...position, name, category: form.category };
  const { data: check } = useQuery({
    queryKey: ['submission-check', checkRequest],
    queryFn: checkRequest ? ({ signal }) => checkPlaceSubmission(checkRequest, signal) : skipToken,
    placeholderData: keepPreviousData,
  });
  const submission = useMutation({
    mutationFn: (pin: Coordinates) => sendSubmission(form, pin),
    onSuccess: (isSent) => {
      if (!isSent) return;
      discardDraft();
      invalidateCommunity();
    },
  });

  function showOwnSubmissions(): void {
    navigation.dispatch(
      StackActions.popTo('Tabs', { screen: 'Community', params: { section: 'own' } }),
    );
    showToast({ message: 'Thanks. A moderator will check your spot.' });
  }

  if (!position || !isPinConfirmed) {
    return (
      <PinScreen
        position={position}
        isOffLand={check?.isOnLand === false}
        onPositionChange={(newPosition) => updateForm({ position: newPosition })}
        onConfirm={() => setIsPinConfirmed(true)}
        onBack={navigation.goBack}
      />
    );
  }
  return (
    <DetailsScreen
      form={form}
      position={position}
      likelyDuplicates={check?.likelyDuplicates ?? []}
      isSubmitting={submission.isPending}
      error={submission.error}
      onChange={updateForm}
      onAddPhotos={addPhotos}
      onOpenPlace={(placeId) => navigation.navigate('PlaceDetail', { placeId })}
      onMovePin={() => setIsPinConfirmed(false)}
      onSubmit={() =>
        submission.mutate(position, { onSuccess: (isSent) => isSent && showOwnSubmissions() })
      }
    />
  );
}
