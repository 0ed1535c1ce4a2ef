import type { Offset } from 'maplibre-gl';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoClose, IoTrashOutline } from 'react-icons/io5';
import { Marker, Popup } from 'react-map-gl/maplibre';

import {
  describeParkType,
  describeSiteFit,
  formatDownloadSpeed,
  joinDetails,
} from '@/lib/campgrounds/describeCampground';
import { getSiteFit } from '@/lib/campgrounds/filters';
import { AMENITIES, type Campground } from '@/lib/campgrounds/types';
import type { LatLng } from '@/lib/geo/geometry';
import { formatCoordinates } from '@/lib/map/coordinates';
import {
  createCampgroundCandidate,
  findBestInsertionIndex,
  removeStop,
} from '@/lib/trips/tripContent';
import type { StopCandidate } from '@/lib/trips/types';

import { useUnitSystem } from '../app/browser';
import { Button, IconButton } from '../ui/Button';
import { Landscape } from '../ui/Landscape';
import { Badge } from '../ui/Notice';
import { Rating } from '../ui/Rating';
import { useWorkspace, type MapSelection } from '../workspace/workspaceContext';
import styles from './SelectionCard.module.css';

const FIT_TONES = { fits: 'success', tooShort: 'error', unknown: 'neutral' } as const;

/** Pixels by anchor. A card above its position leaves room for a park's pin. */
const POPUP_OFFSETS: Offset = {
  center: [0, 0],
  top: [0, 14],
  'top-left': [0, 14],
  'top-right': [0, 14],
  bottom: [0, -32],
  'bottom-left': [0, -32],
  'bottom-right': [0, -32],
  left: [22, -10],
  right: [-22, -10],
};

interface CardProps {
  position: LatLng;
  title: string;
  subtitle?: string;
  picture?: ReactNode;
  children: ReactNode;
}

function Card({ position, title, subtitle, picture, children }: CardProps) {
  const { t } = useTranslation('ui');
  const { setSelection } = useWorkspace();
  return (
    <Popup
      key={formatCoordinates(position)}
      className={styles.popup}
      latitude={position.lat}
      longitude={position.lng}
      offset={POPUP_OFFSETS}
      maxWidth="none"
      closeButton={false}
      closeOnClick={false}
    >
      <section
        className={styles.card}
        aria-label={title}
        onKeyDown={({ key }) => key === 'Escape' && setSelection(null)}
      >
        {picture}
        <div className={styles.body}>
          <header>
            <h2>{title}</h2>
            {subtitle && <p>{subtitle}</p>}
          </header>
          {children}
        </div>
        <div className={styles.close}>
          <IconButton
            icon={IoClose}
            size="small"
            variant="filled"
            label={t('close')}
            onClick={() => setSelection(null)}
          />
        </div>
      </section>
    </Popup>
  );
}

/** Adds the candidate where it lengthens the trip least, or at the end. */
function AddActions({ candidate }: { candidate: StopCandidate }) {
  const { t } = useTranslation('planner', { keyPrefix: 'map' });
  const { draft, canAddStop, addStop } = useWorkspace();
  const index = findBestInsertionIndex(draft.stops, candidate);
  if (!canAddStop) return null;
  return (
    <div className={styles.actions}>
      <Button
        icon={IoAdd}
        variant="primary"
        label={t('addAsStop', { number: index + 1 })}
        onClick={() => addStop(candidate, index)}
      />
      {index < draft.stops.length && (
        <Button label={t('addToEnd')} onClick={() => addStop(candidate)} />
      )}
    </div>
  );
}

function CampgroundCard({ campground }: { campground: Campground }) {
  const { t } = useTranslation(['campgrounds', 'planner']);
  const unitSystem = useUnitSystem();
  const { rv } = useWorkspace();
  const { avgDownMbps, discounts } = campground;
  const fitText = describeSiteFit(campground, rv, unitSystem);
  const amenities = AMENITIES.filter((amenity) => campground.amenities.includes(amenity));
  return (
    <Card
      position={campground}
      title={campground.name}
      subtitle={joinDetails([describeParkType(campground), campground.locality])}
      picture={<Landscape subject={campground} className={styles.picture} />}
    >
      <div className={styles.facts}>
        <Rating campground={campground} />
        {fitText && <Badge tone={FIT_TONES[getSiteFit(campground, rv)]} label={fitText} />}
        {discounts.map((discount) => (
          <Badge key={discount} tone="accent" label={t(`discounts.${discount}`)} />
        ))}
      </div>
      <p className={styles.amenities}>
        {joinDetails([
          ...amenities.map((amenity) => t(`amenities.${amenity}`)),
          avgDownMbps !== null &&
            t('planner:map.speed', { speed: formatDownloadSpeed(avgDownMbps) }),
        ])}
      </p>
      <AddActions candidate={createCampgroundCandidate(campground)} />
    </Card>
  );
}

function StopCard({ stopId }: { stopId: string }) {
  const { t } = useTranslation('planner', { keyPrefix: 'map' });
  const { editor, draft, isEditable } = useWorkspace();
  const index = draft.stops.findIndex(({ id }) => id === stopId);
  if (index === -1) return null;
  const stop = draft.stops[index];
  return (
    <Card position={stop} title={stop.label} subtitle={t('stopNumber', { number: index + 1 })}>
      {isEditable && (
        <Button
          icon={IoTrashOutline}
          label={t('removeStop')}
          onClick={() => editor.edit((content) => removeStop(content, stopId))}
        />
      )}
    </Card>
  );
}

export function SelectionCard({ selection }: { selection: MapSelection }) {
  if (selection.type === 'campground') return <CampgroundCard campground={selection.campground} />;
  if (selection.type === 'stop') return <StopCard stopId={selection.stopId} />;
  const { candidate, description } = selection;
  return (
    <>
      <Marker latitude={candidate.lat} longitude={candidate.lng}>
        <span className={styles.point} />
      </Marker>
      <Card position={candidate} title={candidate.label} subtitle={description}>
        <AddActions candidate={candidate} />
      </Card>
    </>
  );
}
