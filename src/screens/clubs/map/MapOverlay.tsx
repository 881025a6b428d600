import type {ClubSummary} from '@finalka/domain/clubs/schemas';
import Global from 'iconsax-react-nativejs/dist/esm/Global';
import Gps from 'iconsax-react-nativejs/dist/esm/Gps';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {SectionHeader} from '../../../components/SectionHeader';
import {useTabBarInset} from '../../../components/TabBar';
import type {MapCamera} from '../../../device/types/map';
import {usePositionStore} from '../../../store/positionStore';
import {ClubCard} from '../catalogue/ClubCard';
import {CITY_ZOOM, fitCamera} from './camera';

const ATTRIBUTION_HEIGHT = 28;

// react-native-web supports box-none only in a registered style.
const styles = StyleSheet.create({passThrough: {pointerEvents: 'box-none'}});

interface MapOverlayProps {
  clubs: ClubSummary[];
  selectedClubs: ClubSummary[];
  isFiltered: boolean;
  onCameraChange: (camera: MapCamera) => void;
  onResetFilters: () => void;
}

function OverlayContent({
  clubs,
  selectedClubs,
  isFiltered,
  onCameraChange,
  onResetFilters,
}: MapOverlayProps): ReactElement {
  const {t} = useTranslation();
  const {position} = usePositionStore();

  if (clubs.length === 0) {
    return (
      <Card className="bg-surface">
        <SectionHeader
          title={t(
            isFiltered ? 'clubs.catalogue.noMatches' : 'clubs.catalogue.empty',
          )}
          action={
            isFiltered
              ? {label: t('common.reset'), onPress: onResetFilters}
              : undefined
          }
        />
      </Card>
    );
  }
  if (selectedClubs.length > 0) {
    return (
      <ScrollView
        className="max-h-56"
        contentContainerClassName="gap-2"
        keyboardShouldPersistTaps="handled">
        {selectedClubs.map(club => (
          <ClubCard
            key={club.id}
            club={club}
            className="border-line bg-surface"
          />
        ))}
      </ScrollView>
    );
  }
  return (
    <View
      className="flex-row items-center justify-between gap-2"
      style={styles.passThrough}>
      <Button
        variant="inverse"
        size="medium"
        icon={Global}
        label={t('clubs.map.showAll', {total: clubs.length})}
        className="shrink"
        onPress={() => onCameraChange(fitCamera(clubs))}
      />
      {position && (
        <IconButton
          variant="inverse"
          icon={Gps}
          label={t('clubs.map.showPosition')}
          onPress={() => onCameraChange({center: position, zoom: CITY_ZOOM})}
        />
      )}
    </View>
  );
}

/** Floats above the tab bar: the selected clubs' cards, or the camera's shortcuts. */
export function MapOverlay(props: MapOverlayProps): ReactElement {
  const bottom = useTabBarInset() + ATTRIBUTION_HEIGHT;
  return (
    <View
      className="absolute left-5 right-5"
      style={[styles.passThrough, {bottom}]}>
      <OverlayContent {...props} />
    </View>
  );
}
