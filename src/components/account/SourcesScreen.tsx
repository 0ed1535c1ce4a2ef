import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { Banner, Icon, ListRow, Screen, Section } from '@/components/ui';

const DATA_SOURCES = [
  { key: 'openStreetMap', name: 'OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { key: 'nps', name: 'National Park Service', url: 'https://www.nps.gov/subjects/developer/' },
  { key: 'ridb', name: 'Recreation.gov', url: 'https://ridb.recreation.gov/' },
  { key: 'geoNames', name: 'GeoNames', url: 'https://www.geonames.org/' },
  { key: 'naturalEarth', name: 'Natural Earth', url: 'https://www.naturalearthdata.com/' },
  { key: 'census', name: 'U.S. Census Bureau', url: 'https://www.census.gov/' },
  { key: 'wzdx', name: 'Work Zone Data Exchange', url: 'https://github.com/usdot-jpo-ode/wzdx' },
] as const;

const SOFTWARE_SOURCES = [
  { key: 'mapLibre', name: 'MapLibre', url: 'https://maplibre.org/' },
  { key: 'valhalla', name: 'Valhalla', url: 'https://github.com/valhalla/valhalla' },
  { key: 'reactNative', name: 'React Native and Expo', url: 'https://github.com/expo/expo' },
  { key: 'barlow', name: 'Barlow Condensed', url: 'https://github.com/jpt/barlow' },
  { key: 'noto', name: 'Noto Sans', url: 'https://notofonts.github.io/' },
  { key: 'ionicons', name: 'Ionicons', url: 'https://ionic.io/ionicons' },
  { key: 'materialIcons', name: 'Material Design Icons', url: 'https://pictogrammers.com/' },
] as const;

type Source = (typeof DATA_SOURCES | typeof SOFTWARE_SOURCES)[number];

export function SourcesScreen() {
  const { t } = useTranslation('account', { keyPrefix: 'sources' });
  const renderSource = ({ key, name, url }: Source) => (
    <ListRow
      key={key}
      title={name}
      subtitle={t(key)}
      trailing={<Icon name="open-outline" size={18} color="textMuted" />}
      onPress={() => openURL(url)}
    />
  );
  return (
    <Screen title={t('title')} showsOfflineBanner={false}>
      <Banner tone="warning" message={t('notice')} />
      <Section title={t('dataTitle')}>{DATA_SOURCES.map(renderSource)}</Section>
      <Section title={t('softwareTitle')}>{SOFTWARE_SOURCES.map(renderSource)}</Section>
    </Screen>
  );
}
