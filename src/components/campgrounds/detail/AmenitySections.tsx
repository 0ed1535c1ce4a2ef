import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Chip, ChipGroup, createStyles, Divider, Icon, Text } from '@/components/ui';
import { AMENITIES, DISCOUNTS, type Amenity, type Discount } from '@/lib/campgrounds/types';
import { spacing } from '@/lib/theme';

import { AMENITY_ICONS } from '../amenityIcons';
import { TitledGroup } from '../TitledGroup';

export function AmenitiesSection({
  amenities,
  absentAmenities = [],
}: {
  amenities: Amenity[];
  absentAmenities?: Amenity[];
}) {
  const { t } = useTranslation('campgrounds');
  const styles = useStyles();
  const title = t('detail.amenities');
  if (amenities.length + absentAmenities.length === 0) return null;

  const absentNames = absentAmenities.map((amenity) => t(`amenities.${amenity}`)).join(', ');
  const notes = [
    absentNames !== '' && t('detail.absentAmenities', { names: absentNames }),
    amenities.length + absentAmenities.length < AMENITIES.length && t('detail.unlistedAmenities'),
  ].filter(Boolean);
  return (
    <TitledGroup title={title}>
      <Card>
        {amenities.length > 0 && (
          <View role="list" style={styles.grid}>
            {AMENITIES.filter((amenity) => amenities.includes(amenity)).map((amenity) => (
              <View key={amenity} role="listitem" style={styles.cell}>
                <Icon name={AMENITY_ICONS[amenity]} size={22} color="accentText" />
                <Text variant="support" style={styles.label}>
                  {t(`amenities.${amenity}`)}
                </Text>
              </View>
            ))}
          </View>
        )}
        {amenities.length > 0 && notes.length > 0 && <Divider />}
        {notes.length > 0 && (
          <Text variant="support" color="textMuted">
            {notes.join(' ')}
          </Text>
        )}
      </Card>
    </TitledGroup>
  );
}

export function DiscountsSection({ discounts }: { discounts: Discount[] }) {
  const { t } = useTranslation('campgrounds');
  const title = t('detail.discounts');
  if (discounts.length === 0) return null;
  return (
    <TitledGroup title={title}>
      <ChipGroup label={title}>
        {DISCOUNTS.filter((discount) => discounts.includes(discount)).map((discount) => (
          <Chip key={discount} icon="pricetag-outline" label={t(`discounts.${discount}`)} />
        ))}
      </ChipGroup>
    </TitledGroup>
  );
}

const useStyles = createStyles(() => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  cell: {
    minWidth: '50%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingRight: spacing.xs,
  },
  label: { flexShrink: 1, fontWeight: '500' },
}));
