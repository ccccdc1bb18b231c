import type { TripEnd } from '@raseef/shared';
import ArrowUpDownIcon from 'lucide-react-native/icons/arrow-up-down';
import CircleDotIcon from 'lucide-react-native/icons/circle-dot';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { TripForm } from '../../stores/stores';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { layoutStyles, Row } from '../ui/Layout';
import { Touchable } from '../ui/Touchable';
import { useMetroText } from './messages';
import { StationPicker } from './StationPicker';
import { useNetwork } from './use-network';

export type TripEnds = Pick<TripForm, TripEnd>;

interface TripEndsFieldsProps {
  ends: TripEnds;
  onChange: (ends: TripEnds) => void;
}

const FIELDS = [
  { end: 'originId', prompt: 'chooseOrigin', icon: CircleDotIcon, tone: 'primary' },
  { end: 'destId', prompt: 'chooseDestination', icon: MapPinIcon, tone: 'info' },
] as const;

/** The origin and destination rows, their pickers, and Swap. */
export function TripEndsFields({ ends, onChange }: TripEndsFieldsProps): ReactElement {
  const t = useMetroText();
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const { findStation, getStationName } = useNetwork();
  const [openField, setOpenField] = useState<(typeof FIELDS)[number]>();

  function renderField(field: (typeof FIELDS)[number]): ReactElement {
    const station = findStation(ends[field.end]);
    const value = station ? getStationName(station.id) : t(field.prompt);
    return (
      <Touchable
        aria-label={`${t(field.end)}: ${value}`}
        onPress={() => setOpenField(field)}
        style={[styles.field, !isLargeText && styles.besideSwap]}
      >
        {!isLargeText && <IconTile icon={field.icon} tone={field.tone} isRound />}
        <View style={layoutStyles.fill}>
          <AppText variant="caption" colour="textMuted">
            {t(field.end)}
          </AppText>
          <AppText variant={station ? 'card' : 'body'} colour={station ? 'text' : 'textMuted'}>
            {value}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <View>
      {renderField(FIELDS[0])}
      <Row style={[styles.separator, !isLargeText && styles.overlapping]}>
        <View style={styles.rule} />
        <IconButton
          icon={ArrowUpDownIcon}
          colour="primary"
          label={t('swap')}
          disabled={ends.originId === ends.destId}
          onPress={() => onChange({ originId: ends.destId, destId: ends.originId })}
        />
      </Row>
      {renderField(FIELDS[1])}
      {openField && (
        <StationPicker
          title={t(openField.prompt)}
          offersNearest={openField.end === 'originId'}
          onClose={() => setOpenField(undefined)}
          onSelect={(stationId) => {
            setOpenField(undefined);
            onChange({ originId: ends.originId, destId: ends.destId, [openField.end]: stationId });
          }}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  field: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  besideSwap: { marginEnd: 52 },
  separator: { pointerEvents: 'box-none' },
  overlapping: { marginVertical: -24 },
  rule: { flex: 1, height: 1, backgroundColor: colours.border },
}));
