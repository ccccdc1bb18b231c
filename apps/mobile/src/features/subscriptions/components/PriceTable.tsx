import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { RowGroup } from '../../../components/ui/Card';
import { layoutStyles } from '../../../components/ui/Layout';
import { useFormatters } from '../../../i18n/format';
import { preventLineBreaks } from '../../../i18n/line-breaks';
import { createThemedStyles, useTheme } from '../../../theme/theme';
import { spacing } from '../../../theme/tokens';

interface PriceRow {
  title: string;
  note?: string;
  /** One for each price column. Undefined where that price is not offered. */
  pricesEGP: (number | undefined)[];
}

interface PriceTableProps {
  label: string;
  rowHeading: string;
  priceHeadings: string[];
  rows: PriceRow[];
}

const MAX_COLUMN_TEXT_SCALE = 1.15;

/** With large text the columns become lines under each row's title. */
export function PriceTable({
  label,
  rowHeading,
  priceHeadings,
  rows,
}: PriceTableProps): ReactElement {
  const styles = useStyles();
  const isStacked = useTheme().textScale > MAX_COLUMN_TEXT_SCALE;
  const { formatMoney } = useFormatters();
  const formatPrice = (priceEGP: number | undefined): string =>
    priceEGP === undefined ? '–' : preventLineBreaks(formatMoney(priceEGP));

  return (
    <RowGroup role="list" aria-label={label}>
      {!isStacked && (
        <View aria-hidden style={[styles.row, styles.headingRow]}>
          <AppText variant="captionStrong" colour="textMuted" style={layoutStyles.fill}>
            {rowHeading}
          </AppText>
          {priceHeadings.map((heading) => (
            <AppText
              key={heading}
              variant="captionStrong"
              colour="textMuted"
              align="end"
              style={styles.price}
            >
              {heading}
            </AppText>
          ))}
        </View>
      )}
      {rows.map(({ title, note, pricesEGP }) => {
        const labelledPrices = pricesEGP.map(
          (priceEGP, index) => `${priceHeadings[index]}: ${formatPrice(priceEGP)}`,
        );
        return (
          // Phones have no table semantics, so each row is read as one sentence with its headings.
          <View
            key={title}
            accessible
            role="listitem"
            aria-label={[title, note, ...labelledPrices].filter(Boolean).join('. ')}
            style={[styles.row, isStacked && styles.stacked]}
          >
            <View style={!isStacked && layoutStyles.fill}>
              <AppText variant="label">{title}</AppText>
              {note !== undefined && (
                <AppText variant="caption" colour="textMuted">
                  {note}
                </AppText>
              )}
            </View>
            {pricesEGP.map((priceEGP, index) => (
              <AppText
                key={index}
                variant="label"
                colour="primary"
                align={isStacked ? 'start' : 'end'}
                style={!isStacked && styles.price}
              >
                {isStacked ? labelledPrices[index] : formatPrice(priceEGP)}
              </AppText>
            ))}
          </View>
        );
      })}
    </RowGroup>
  );
}

const useStyles = createThemedStyles((colours) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  headingRow: { paddingVertical: spacing.sm, backgroundColor: colours.surfaceMuted },
  price: { width: 88 },
}));
