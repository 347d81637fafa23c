import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { keepPreviousData, skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { useCommunityInvalidation } from '@/entities/community';
import { checkPlaceSubmission, type Coordinates } from '@/shared/api';
import { useDevice } from '@/shared/device';
import { useLeaveGuard } from '@/shared/forms';
import { useDebouncedValue } from '@/shared/lib';
import { showToast, useBackHandler } from '@/shared/ui';

import { createSubmitter } from '../api/create-submitter';
import {
  EMPTY_FORM,
  isFormDirty,
  MAX_NAME_LENGTH,
  MAX_PHOTO_COUNT,
} from '../model/submission-form';
import { DetailsScreen } from './DetailsScreen';
import { PinScreen } from './PinScreen';

const CHECK_DEBOUNCE_MS = 400;

export function SubmitPlacePage(): ReactNode {
  const navigation = useNavigation();
  const { pickPhotos } = useDevice();
  const invalidateCommunity = useCommunityInvalidation();
  const [form, setForm] = useState(EMPTY_FORM);
  const [position, setPosition] = useState<Coordinates | null>(null);
  const [isPinConfirmed, setIsPinConfirmed] = useState(false);
  const [sendSubmission] = useState(createSubmitter);
  const allowLeaving = useLeaveGuard(isFormDirty(form));
  useBackHandler(useIsFocused() && isPinConfirmed, () => setIsPinConfirmed(false));

  const name = useDebouncedValue(form.name.slice(0, MAX_NAME_LENGTH), CHECK_DEBOUNCE_MS);
  const draft = position && { ...position, name, category: form.category };
  const { data: check } = useQuery({
    queryKey: ['submission-check', draft],
    queryFn: draft ? ({ signal }) => checkPlaceSubmission(draft, signal) : skipToken,
    placeholderData: keepPreviousData,
  });
  const submission = useMutation({
    mutationFn: (pin: Coordinates) => sendSubmission(form, pin),
    onSuccess: invalidateCommunity,
  });

  function showOwnSubmissions(): void {
    allowLeaving();
    navigation.dispatch(
      StackActions.popTo('Tabs', { screen: 'Community', params: { section: 'own' } }),
    );
    showToast({ message: 'Thanks. A moderator will check your spot.' });
  }

  async function addPhotos(): Promise<void> {
    try {
      const picked = await pickPhotos(MAX_PHOTO_COUNT - form.photos.length);
      setForm((current) => ({
        ...current,
        photos: [...current.photos, ...picked].slice(0, MAX_PHOTO_COUNT),
      }));
    } catch {
      showToast({ message: 'We couldn’t open that photo. Try another.', isError: true });
    }
  }

  if (!position || !isPinConfirmed) {
    return (
      <PinScreen
        position={position}
        isOffLand={check?.isOnLand === false}
        onPositionChange={setPosition}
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
      onChange={(fields) => setForm((current) => ({ ...current, ...fields }))}
      onAddPhotos={addPhotos}
      onOpenPlace={(placeId) => navigation.navigate('PlaceDetail', { placeId })}
      onMovePin={() => setIsPinConfirmed(false)}
      onSubmit={() =>
        submission.mutate(position, { onSuccess: (isSent) => isSent && showOwnSubmissions() })
      }
    />
  );
}
