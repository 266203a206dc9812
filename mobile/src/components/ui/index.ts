export { ActionSheet } from './ActionSheet';
export { Button, ButtonRow } from './Button';
export { Card, HeroCard } from './Card';
export { Chip, ChipRow } from './Chip';
export { DateField, DateFieldGroup } from './DateField';
export { EmptyState } from './EmptyState';
export { FeedbackProvider } from './Feedback';
export { FloatingButton } from './FloatingButton';
export { FormTextField } from './FormTextField';
export { Icon, IconTile, InlineIcon } from './Icon';
export { IconButton } from './IconButton';
export { Divider, Row, Stack } from './Layout';
export { ListGroup, ListRow, SectionHeading, SelectionMark, SwitchRow } from './List';
export { Logo } from './Logo';
export { ErrorNotice, Notice } from './Notice';
export { PagedList } from './PagedList';
export { describeDateProblem, PartialDateField } from './PartialDateField';
export { ProgressBar } from './ProgressBar';
export { QueryScreen } from './QueryScreen';
export { GoneState, QueryView } from './QueryView';
export { HeaderAction, Screen } from './Screen';
export { FieldButton, SelectField } from './SelectField';
export { Sheet } from './Sheet';
export {
  ArticleSkeleton,
  CardListSkeleton,
  CardSkeleton,
  CoverSkeleton,
  FormSkeleton,
  GridSkeleton,
  ListSkeleton,
  PortraitSkeleton,
  SkeletonBlock,
  SkeletonGroup,
  ThreadSkeleton,
} from './Skeleton';
export { Tag } from './Tag';
export { Text } from './Text';
export { CharacterCounter, TextField } from './TextField';
export { Touchable } from './Touchable';
