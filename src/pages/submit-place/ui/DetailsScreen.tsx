import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { CATEGORIES, CATEGORY_ICONS, CATEGORY_LABELS, PlaceRow } from '@/entities/place';
import { toApiError, type Coordinates, type NearbyPlace } from '@/shared/api';
import { formatCoordinates, formatDistance } from '@/shared/lib';
import { getBounds, MapView } from '@/shared/map';
import { useUnits } from '@/shared/preferences';
import {
  ActionBar,
  Badge,
  Button,
  Chip,
  FormScrollView,
  Header,
  Notice,
  Screen,
  Text,
  TextField,
} from '@/shared/ui';

import {
  isFormValid,
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  type SubmissionForm,
} from '../model/submission-form';
import { PhotoField } from './PhotoField';

type DetailsScreenProps = {
  form: SubmissionForm;
  position: Coordinates;
  likelyDuplicates: NearbyPlace[];
  isSubmitting: boolean;
  error: Error | null;
  onChange: (fields: Partial<SubmissionForm>) => void;
  onAddPhotos: () => void;
  onOpenPlace: (placeId: string) => void;
  onMovePin: () => void;
  onSubmit: () => void;
};

function describeFailure(error: Error): string {
  const { isOffline, message } = toApiError(error);
  return isOffline
    ? 'No signal. Your spot is kept on this phone, so you can submit it later.'
    : message;
}

function LikelyDuplicates({ likelyDuplicates, onOpenPlace }: DetailsScreenProps): ReactNode {
  const units = useUnits();
  if (likelyDuplicates.length === 0) return null;
  return (
    <View className="gap-2">
      <Notice
        icon="content-duplicate"
        title="This may already be on the map"
        message="If it’s the same spot, a review helps more."
      />
      {likelyDuplicates.map(({ place, distanceKm }) => (
        <PlaceRow
          key={place.id}
          place={place}
          badge={<Badge label={`${formatDistance(distanceKm, units)} from your pin`} />}
          onPress={() => onOpenPlace(place.id)}
        />
      ))}
    </View>
  );
}

export function DetailsScreen(props: DetailsScreenProps): ReactNode {
  const { form, position, error, onChange, onMovePin } = props;
  const [isValidated, setIsValidated] = useState(false);
  const errorMessage =
    isValidated && !isFormValid(form)
      ? 'Check the name and description.'
      : error && describeFailure(error);

  function submitIfValid(): void {
    setIsValidated(true);
    if (isFormValid(form)) props.onSubmit();
  }

  const caption = errorMessage ? (
    <Notice tone="error" message={errorMessage} />
  ) : (
    <Text variant="caption" color="textSecondary" className="text-center">
      A moderator checks it before anyone else can see it.
    </Text>
  );
  return (
    <Screen>
      <Header title="Submit a spot" onBack={onMovePin} />
      <FormScrollView className="gap-4 px-4 pb-4 pt-1">
        <MapView
          isInteractive={false}
          overlay={{ droppedPin: position }}
          focus={getBounds([position])}
          accessibilityLabel={`Map with your pin at ${formatCoordinates(position)}`}
          controls={<Chip isFloating label="Move pin" onPress={onMovePin} />}
          className="h-36 rounded-card"
        />
        <TextField
          label="Name"
          placeholder="What locals call it"
          autoCapitalize="words"
          characterLimit={MAX_NAME_LENGTH}
          value={form.name}
          error={isValidated && !form.name.trim() ? 'Give the spot a name.' : null}
          onChangeText={(name) => onChange({ name })}
        />
        <LikelyDuplicates {...props} />
        <View className="gap-1.5">
          <Text variant="label" weight="semibold">
            Category
          </Text>
          <View role="radiogroup" aria-label="Category" className="flex-row flex-wrap gap-2">
            {CATEGORIES.map((category) => (
              <Chip
                key={category}
                role="radio"
                label={CATEGORY_LABELS[category]}
                icon={CATEGORY_ICONS[category]}
                isSelected={category === form.category}
                onPress={() => onChange({ category })}
              />
            ))}
          </View>
        </View>
        <TextField
          multiline
          label="Description"
          placeholder="The way in, and what’s there"
          characterLimit={MAX_DESCRIPTION_LENGTH}
          value={form.description}
          error={isValidated && !form.description.trim() ? 'Say what’s there.' : null}
          onChangeText={(description) => onChange({ description })}
        />
        <PhotoField
          photos={form.photos}
          onAdd={props.onAddPhotos}
          onChange={(photos) => onChange({ photos })}
        />
      </FormScrollView>
      <ActionBar caption={caption}>
        <Button
          label="Submit for review"
          className="flex-1"
          isLoading={props.isSubmitting}
          onPress={submitIfValid}
        />
      </ActionBar>
    </Screen>
  );
}
