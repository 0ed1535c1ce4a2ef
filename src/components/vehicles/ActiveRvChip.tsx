import { router, type Href } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import {
  Badge,
  Button,
  createStyles,
  Icon,
  ListRow,
  ModalSheet,
  Section,
  Text,
  useUnitSystem,
} from '@/components/ui';
import { floatingShadow, MAX_OVERLAY_FONT_SCALE, radii, sizes, spacing } from '@/lib/theme';
import { formatRvDimensions } from '@/lib/vehicles/routeDimensions';
import { isTrailer, type RvProfile } from '@/lib/vehicles/rvProfile';

import { RvSilhouette } from './RvSilhouette';
import { useActivateRv } from './useActivateRv';
import { useActiveRv } from './useActiveRv';
import { useRvProfiles } from './useRvProfiles';

function RvSwitcher({ activeRv, onClose }: { activeRv: RvProfile; onClose: () => void }) {
  const { t } = useTranslation('vehicles');
  const unitSystem = useUnitSystem();
  const { data: rvs = [] } = useRvProfiles();
  const activateRv = useActivateRv();

  function selectRv(rv: RvProfile) {
    if (rv.id !== activeRv.id) activateRv(rv);
    onClose();
  }

  function openScreen(href: Href) {
    onClose();
    router.push(href);
  }

  return (
    <ModalSheet isVisible title={t('yourRvs')} onClose={onClose}>
      <Text color="textSecondary">{t('switcherMessage')}</Text>
      <Section>
        {rvs.map((rv) => (
          <ListRow
            key={rv.id}
            title={rv.name}
            subtitle={formatRvDimensions(rv, unitSystem)}
            leading={<RvSilhouette type={rv.type} width={64} />}
            badge={
              rv.id === activeRv.id && <Badge label={t('active')} tone="success" icon="checkmark" />
            }
            trailing={false}
            onPress={() => selectRv(rv)}
          />
        ))}
      </Section>
      <Button
        label={t('editRv', { name: activeRv.name })}
        icon="create-outline"
        variant="secondary"
        onPress={() => openScreen(`/rv/${activeRv.id}`)}
      />
      <Button
        label={t('addRv')}
        icon="add"
        variant="plain"
        onPress={() => openScreen('/rv/setup')}
      />
    </ModalSheet>
  );
}

/** Shows the figures that routes are computed for, and opens the RV switcher. */
export function ActiveRvChip() {
  const { t } = useTranslation('vehicles');
  const styles = useStyles();
  const unitSystem = useUnitSystem();
  const rv = useActiveRv();
  const [isSwitcherVisible, setIsSwitcherVisible] = useState(false);
  if (!rv) return null;

  const dimensions = formatRvDimensions(rv, unitSystem);
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('activeRvChip', { name: rv.name, dimensions })}
        onPress={() => setIsSwitcherVisible(true)}
        style={({ pressed }) => [styles.chip, pressed && styles.pressed]}
      >
        <Icon
          name={isTrailer(rv.type) ? 'mci:caravan' : 'mci:rv-truck'}
          size={22}
          color="accentText"
        />
        <Text variant="label" maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE} style={styles.label}>
          {dimensions}
        </Text>
        <Icon name="chevron-down" size={14} />
      </Pressable>
      {isSwitcherVisible && (
        <RvSwitcher activeRv={rv} onClose={() => setIsSwitcherVisible(false)} />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    flexShrink: 1,
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.floatingBorder,
    backgroundColor: colors.surfaceRaised,
    boxShadow: floatingShadow,
  },
  pressed: { backgroundColor: colors.surfacePressed },
  label: { flexShrink: 1 },
}));
