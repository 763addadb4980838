import { useIsFocused, useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { makeStyles } from '@/constants/styles';
import { space } from '@/constants/theme';
import { useHeaderHeight } from '@/store/header-height';
import { IconButton } from './Button';
import { Row, Stack } from './Stack';
import { Text } from './Text';

type Props = PropsWithChildren<{
  title: string;
  /** The screen's name, where the title is a patient's. */
  overline?: string;
  subtitle?: string;
  large?: boolean;
  actions?: ReactNode;
}>;

export function Header({
  title,
  overline,
  subtitle,
  large,
  actions,
  children,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const focused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (focused && height > 0) useHeaderHeight.setState(height);
  }, [focused, height]);

  return (
    <Stack
      style={styles.header}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <Row style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        <Stack grow>
          {overline && (
            <Text
              variant="caption"
              tone="accent"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {overline}
            </Text>
          )}
          <Text
            role="heading"
            aria-level={1}
            variant={large ? 'title' : 'heading'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.4}>
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        {actions}
      </Row>
      {children}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  header: { borderBottomWidth: 1, borderColor: colors.hairline },
  row: {
    gap: 0,
    minHeight: 60,
    paddingVertical: space.sm,
    paddingLeft: space.xs,
    paddingRight: space.sm,
  },
}));
