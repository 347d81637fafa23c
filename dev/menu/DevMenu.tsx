import { onlineManager } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useIsOffline } from '@/shared/api';
import { Icon, ListGroup, ListRow, Sheet, SwitchRow, Touchable } from '@/shared/ui';

import { AccountSection } from './AccountSection';
import { closeDevMenu, openGallery, useDevState } from './dev-state';

export function DevMenu(): ReactNode {
  const { isMenuOpen, usesLiveWeather } = useDevState();
  const isOffline = useIsOffline();
  return (
    <>
      <Touchable
        aria-label="Developer menu"
        hitSlop={8}
        onPress={() => useDevState.setState({ isMenuOpen: true })}
        className="absolute bottom-24 left-0 h-11 w-3.5 items-center justify-center rounded-r-lg bg-outline opacity-80"
      >
        <Icon name="wrench" size={10} />
      </Touchable>
      <Sheet isOpen={isMenuOpen} title="Developer menu" onClose={closeDevMenu}>
        <AccountSection onClose={closeDevMenu} />
        <ListGroup title="Environment">
          <SwitchRow
            icon="cloud-off-outline"
            title="Go offline"
            isOn={isOffline}
            onChange={(isOn) => onlineManager.setOnline(!isOn)}
          />
          <SwitchRow
            icon="weather-partly-cloudy"
            title="Live Open-Meteo"
            subtitle="Off shows simulated weather"
            isOn={usesLiveWeather}
            onChange={(isOn) => useDevState.setState({ usesLiveWeather: isOn })}
          />
          <ListRow icon="view-grid-outline" title="State gallery" onPress={openGallery} />
        </ListGroup>
      </Sheet>
    </>
  );
}
