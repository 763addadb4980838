import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { makeStyles } from '@/constants/styles';
import { radius, space, TOUCH_SIZE } from '@/constants/theme';
import { IconButton } from './Button';
import { Input, type InputProps } from './Field';
import { Icon } from './Icon';
import { Row } from './Stack';

type Props = InputProps & {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchBox({ label, ...input }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row style={styles.box}>
      <Icon icon={Search} size={18} />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.35}
        style={styles.input}
        {...input}
      />
      {input.value !== '' && (
        <IconButton
          icon={X}
          label={t('common.clearSearch')}
          onPress={() => input.onChangeText('')}
        />
      )}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: {
    paddingLeft: space.md,
    borderRadius: radius.row,
    backgroundColor: colors.quiet,
  },
  input: { flex: 1, minHeight: TOUCH_SIZE },
}));
