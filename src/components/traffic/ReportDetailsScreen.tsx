import { zodResolver } from '@hookform/resolvers/zod';
import { format } from 'date-fns';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useApp } from '@/components/app/runtimeContext';
import { BaseMap } from '@/components/map/BaseMap';
import { DestinationMarker } from '@/components/map/DestinationMarker';
import {
  Banner,
  Button,
  createStyles,
  FormMeasurementField,
  FormNumberField,
  FormTextField,
  ListRow,
  QueryStatus,
  Screen,
  Section,
  SegmentedControl,
  StatusView,
  useToast,
  useUnitSystem,
  useUnsavedChangesGuard,
} from '@/components/ui';
import { formatLimit } from '@/lib/routes/describeRoute';
import { radii } from '@/lib/theme';
import {
  createReportDetailsFields,
  createReportDetailsSchema,
  MAX_NOTE_LENGTH,
} from '@/lib/traffic/reportDetailsForm';
import { queueReportDetails, type RestrictionReport } from '@/lib/traffic/restrictionReports';
import { unitSymbols } from '@/lib/units';

import { useRestrictionReports } from './useRestrictionReports';

const MAP_ZOOM = 14;

function useReportHeading({ roadName, createdAt }: RestrictionReport) {
  const { t } = useTranslation('traffic');
  return {
    title: roadName || t('reports.unnamedRoad'),
    subtitle: format(createdAt, 'MMM d, h:mm a'),
  };
}

function ReportMap({ report }: { report: RestrictionReport }) {
  return (
    <View style={useStyles().map}>
      <BaseMap initialCamera={{ center: report, zoom: MAP_ZOOM }}>
        <DestinationMarker position={report} />
      </BaseMap>
    </View>
  );
}

function ResolvedReport({ report }: { report: RestrictionReport }) {
  const { t } = useTranslation('traffic');
  const state = report.state === 'accepted' ? 'accepted' : 'dismissed';
  const limit = formatLimit(report, useUnitSystem());
  return (
    <Screen {...useReportHeading(report)}>
      <ReportMap report={report} />
      <Banner
        tone={state === 'accepted' ? 'success' : 'neutral'}
        title={t(`reports.states.${state}`)}
        message={t(`reports.form.${state}Message`)}
      />
      <Section>
        <ListRow
          title={t(`report.kinds.${report.kind}`)}
          value={limit ?? undefined}
          subtitle={report.note || undefined}
        />
      </Section>
    </Screen>
  );
}

function ReportForm({ report }: { report: RestrictionReport }) {
  const { t } = useTranslation('traffic');
  const app = useApp();
  const toast = useToast();
  const unitSystem = useUnitSystem();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createReportDetailsSchema(unitSystem)),
    defaultValues: createReportDetailsFields(report, unitSystem),
  });
  const { field: kindField } = useController({ control, name: 'kind' });
  const { leaveScreen } = useUnsavedChangesGuard(formState.isDirty);

  const saveDetails = handleSubmit(async (details) => {
    try {
      await queueReportDetails(app, report.id, details);
    } catch {
      toast.show({ message: t('reports.form.saveFailed'), tone: 'error' });
      return;
    }
    toast.show({ message: t('reports.form.saved'), tone: 'success' });
    leaveScreen();
  });

  return (
    <Screen
      {...useReportHeading(report)}
      footer={
        <Button
          label={t('reports.form.save')}
          size="large"
          isLoading={formState.isSubmitting}
          onPress={() => void saveDetails()}
        />
      }
    >
      <ReportMap report={report} />
      <SegmentedControl
        label={t('reports.form.kind')}
        options={(['height', 'weight'] as const).map((value) => ({
          value,
          label: t(`report.kinds.${value}`),
        }))}
        value={kindField.value}
        onChange={kindField.onChange}
      />
      {kindField.value === 'height' ? (
        <FormMeasurementField
          control={control}
          name="height"
          label={t('reports.form.height')}
          hint={t('reports.form.heightHint')}
        />
      ) : (
        <FormNumberField
          control={control}
          name="weight"
          label={t('reports.form.weight')}
          hint={unitSystem === 'imperial' ? t('reports.form.weightHint') : undefined}
          suffix={unitSymbols[unitSystem].weight}
        />
      )}
      <FormTextField
        control={control}
        name="note"
        label={t('reports.form.note')}
        hint={t('reports.form.noteHint')}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
    </Screen>
  );
}

export function ReportDetailsScreen({ reportId }: { reportId: string }) {
  const { t } = useTranslation('traffic', { keyPrefix: 'reports' });
  const { query, reports } = useRestrictionReports();
  const report = reports.find(({ id }) => id === reportId);

  if (report === undefined) {
    return (
      <Screen title={t('title')}>
        {query.data === undefined ? (
          <QueryStatus query={query} />
        ) : (
          <StatusView title={t('form.missingTitle')} message={t('form.missingMessage')} />
        )}
      </Screen>
    );
  }
  const isResolved = report.state === 'accepted' || report.state === 'dismissed';
  return isResolved ? <ResolvedReport report={report} /> : <ReportForm report={report} />;
}

const useStyles = createStyles(({ colors }) => ({
  map: {
    height: 180,
    overflow: 'hidden',
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
