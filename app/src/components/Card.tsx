import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles } from '@/constants/styles';
import { radius, space } from '@/constants/theme';
import { Icon, IconTile, type Glyph } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Card({
  style,
  onPress,
  ...rest
}: ViewProps & { onPress?: () => void }) {
  const { card } = useStyles();
  return onPress ? (
    <Touchable onPress={onPress} style={[card, style]} {...rest} />
  ) : (
    <View style={[card, style]} {...rest} />
  );
}

type RowProps = PropsWithChildren<{
  title: string;
  detail?: string;
  detailLines?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
}>;

function TitledRow({
  title,
  detail,
  detailLines,
  leading,
  trailing,
  children,
}: RowProps) {
  return (
    <Row gap="md">
      {leading}
      <Stack grow style={{ gap: 2 }}>
        <Text variant="rowTitle">{title}</Text>
        {detail ? (
          <Text variant="supporting" tone="muted" numberOfLines={detailLines}>
            {detail}
          </Text>
        ) : null}
        {children}
      </Stack>
      {trailing}
    </Row>
  );
}

/** One item of a list. With `onPress` it is a button and shows a chevron. */
export function ListCard({
  onPress,
  trailing,
  ...rest
}: RowProps & { onPress?: () => void }) {
  return (
    <Card onPress={onPress} style={useStyles().listCard}>
      <TitledRow
        trailing={trailing ?? (onPress && <Icon icon={ChevronRight} />)}
        {...rest}
      />
    </Card>
  );
}

/** A card that shows its contents when its title is tapped. */
export function Disclosure({
  icon,
  title,
  detail,
  children,
}: PropsWithChildren<{
  icon: Glyph;
  title: string;
  detail?: string;
}>) {
  const [open, setOpen] = useState(false);
  return (
    <Card style={useStyles().listCard}>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)}>
        <TitledRow
          title={title}
          detail={open ? undefined : detail}
          detailLines={2}
          leading={<IconTile icon={icon} size={32} />}
          trailing={<Icon icon={open ? ChevronUp : ChevronDown} />}
        />
      </Touchable>
      {open && children}
    </Card>
  );
}

export function Divider({ style }: ViewProps) {
  return <View style={[useStyles().divider, style]} />;
}

/** A grey label with its value at the right. */
export function Detail({ label, value }: { label: string; value: string }) {
  return (
    <Row spread top gap="lg">
      <Text variant="supporting" tone="muted" style={{ flexShrink: 0 }}>
        {label}
      </Text>
      <Text variant="supporting" style={{ textAlign: 'right' }}>
        {value}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  listCard: {
    minHeight: 64,
    paddingVertical: space.md,
    justifyContent: 'center',
  },
  divider: { height: 1, backgroundColor: colors.hairline },
}));
