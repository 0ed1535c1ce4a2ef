export { ActionBar } from './ActionBar';
export { Badge, CountBadge } from './Badge';
export { Banner } from './Banner';
export { Button, type Action, type ButtonProps, type ButtonVariant } from './Button';
export { Card } from './Card';
export { Chip, ChipGroup } from './Chip';
export { describeRequestError } from './describeRequestError';
export { Field, FieldError } from './Field';
export { FormDateField } from './FormDateField';
export {
  FormMeasurementField,
  FormNumberField,
  FormSwitchRow,
  FormTextField,
  type FormBinding,
} from './FormFields';
export { Icon, IconTile, type IconName } from './Icon';
export { IconButton, MapButton } from './IconButton';
export { ListRow, SwitchRow } from './ListRow';
export { ModalSheet } from './ModalSheet';
export { OfflineBanner } from './OfflineBanner';
export { ProgressBar } from './ProgressBar';
export { QueryStatus } from './QueryStatus';
export { Screen } from './Screen';
export { ListGap, ScreenList, useListContentStyle } from './ScreenList';
export { Divider, Section, SectionHeader } from './Section';
export { SegmentedControl } from './SegmentedControl';
export { Sheet, SheetList, SheetScrollView, type SheetHandle } from './Sheet';
export { Skeleton, SkeletonGroup, SkeletonList } from './Skeleton';
export { StatRow, type StatItem } from './StatRow';
export { StatusView } from './StatusView';
export { SubmitButton } from './SubmitButton';
export { Tabs } from './Tabs';
export { Text, type TextProps } from './Text';
export { Input, SearchField, TextField } from './TextField';
export { MaxFontScaleContext, useIsTextCrowded } from './textScale';
export { createStyles, ThemeContext, themes, useTheme, type Theme } from './theme';
export { useToast } from './ToastHost';
export { UiProvider } from './UiProvider';
export { UnitSystemControl } from './UnitSystemControl';
export { useConfirmedDeletion } from './useConfirmedDeletion';
export { useDialog } from './useDialog';
export { useAndroidBackButton } from './useAndroidBackButton';
export { useGoBack } from './useGoBack';
export { useIsTablet } from './useIsTablet';
export { useSettings, useUnitSystem } from './useSettings';
export { useUiFonts } from './useUiFonts';
export { useConfirmDiscard, useUnsavedChangesGuard } from './useUnsavedChangesGuard';
export { Wordmark } from './Wordmark';
