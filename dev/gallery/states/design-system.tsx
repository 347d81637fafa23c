import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { CategoryChip, PlacePickerSheet, PlaceRow, StateChips } from '@/entities/place';
import {
  Badge,
  Button,
  confirmAction,
  FormScrollView,
  Header,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  SegmentedControl,
  Sheet,
  showToast,
  SwitchRow,
  TextField,
} from '@/shared/ui';

import { PLACES } from '../fixtures/places';
import { ignoreEvent, type GalleryStates } from '../gallery-state';

function NoteField(): ReactNode {
  const [note, setNote] = useState('');
  return (
    <TextField label="Note" multiline characterLimit={500} value={note} onChangeText={setNote} />
  );
}

function Components(): ReactNode {
  const [openSheet, setOpenSheet] = useState<'form' | 'picker' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <Screen>
      <Header title="Components" />
      <FormScrollView className="gap-3 p-4">
        <StateChips states={['NSW']} onChange={ignoreEvent} />
        <View className="flex-row items-center gap-2">
          <CategoryChip category="campsite" isSelected={false} onPress={ignoreEvent} />
          <Badge label="Overnight" tone="overnight" icon="weather-night" />
        </View>
        <PlaceRow place={PLACES.polblue} onPress={ignoreEvent} />
        <SegmentedControl
          label="Format"
          options={[
            { value: 'pdf', label: 'PDF' },
            { value: 'image', label: 'Image' },
          ]}
          value="pdf"
          onChange={ignoreEvent}
        />
        <Notice
          title="Arrives after sunset"
          message="Sun sets at 5:07 pm"
          action={{ label: 'Leave earlier', onPress: ignoreEvent }}
        />
        <ListGroup title="Overlays">
          <ListRow
            icon="form-textbox"
            title="Open form sheet"
            onPress={() => setOpenSheet('form')}
          />
          <ListRow
            icon="magnify"
            title="Open place picker"
            onPress={() => setOpenSheet('picker')}
          />
          <SwitchRow icon="volume-high" title="Voice replies" isOn onChange={ignoreEvent} />
        </ListGroup>
        <Button
          label="Show toast"
          onPress={() =>
            showToast({
              message: 'Moonan Lookout removed',
              action: { label: 'Undo', onPress: ignoreEvent },
            })
          }
        />
        <Button
          label="Show dialog"
          variant="outline"
          onPress={() =>
            confirmAction({
              title: 'Delete this trip?',
              message: 'It will be removed from this phone.',
              confirmLabel: 'Delete',
              isDestructive: true,
            })
          }
        />
      </FormScrollView>
      <Sheet
        isOpen={openSheet === 'form'}
        title="Polblue Campground"
        subtitle="Day 1"
        onClose={closeSheet}
      >
        <NoteField />
        <Button label="Done" onPress={closeSheet} />
      </Sheet>
      <PlacePickerSheet
        isOpen={openSheet === 'picker'}
        title="Start"
        onSelect={closeSheet}
        onClose={closeSheet}
      />
    </Screen>
  );
}

export const states: GalleryStates = { components: Components };
