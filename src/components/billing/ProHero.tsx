import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { createStyles, Text } from '@/components/ui';
import { radii, spacing } from '@/lib/theme';

const ROUTE_PATH = 'M34 104C80 104 96 78 140 82S196 112 238 96 280 62 324 66';
const STOPS = [
  { x: 34, y: 104 },
  { x: 140, y: 82 },
  { x: 238, y: 96 },
  { x: 324, y: 66 },
];

/** A trip's stops across desert ridges. The picture has the same colours in both themes. */
function TripIllustration() {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 358 124"
      preserveAspectRatio="xMidYMax slice"
    >
      <Rect width={358} height={124} fill="#F2C49B" />
      <Circle cx={268} cy={40} r={22} fill="#FFF1DC" />
      <Path
        d="M0 58l26-4 8-24h34l7 22 45 8 40-14 8-16h20l10 24 62 6 40-10 7-20h26l8 22 17 3v69H0z"
        fill="#D98A5B"
      />
      <Path d="M0 76c50-18 90-14 140-10s110 2 218-18v76H0z" fill="#984F2F" />
      <Path d="M0 96c70-14 120 8 190 6s110-22 168-16v38H0z" fill="#6B3520" />
      <Path
        d={ROUTE_PATH}
        stroke="#FFF1DC"
        strokeWidth={3}
        strokeLinecap="round"
        strokeDasharray="1 7"
        fill="none"
      />
      {STOPS.map(({ x, y }) => (
        <G key={x} transform={`translate(${x} ${y})`}>
          <Path d="M0 0C-3-6-9-10-9-17a9 9 0 0118 0C9-10 3-6 0 0z" fill="#FFFFFF" />
          <Circle cy={-17} r={3.5} fill="#984F2F" />
        </G>
      ))}
    </Svg>
  );
}

export function ProHero({ title }: { title: string }) {
  const { t } = useTranslation('billing');
  const styles = useStyles();
  return (
    <View>
      <View style={styles.picture}>
        <TripIllustration />
      </View>
      <Text variant="eyebrow" color="accentText">
        {t('productName')}
      </Text>
      <Text variant="hero" role="heading" style={styles.title}>
        {title}
      </Text>
    </View>
  );
}

const useStyles = createStyles(() => ({
  picture: {
    aspectRatio: 358 / 124,
    marginBottom: spacing.md,
    borderRadius: radii.lg,
    overflow: 'hidden',
  },
  title: { fontSize: 30, lineHeight: 34 },
}));
