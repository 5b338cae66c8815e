import {makeStyles} from '@rneui/themed';
import {View} from 'react-native';

import {BareInput} from '../../components/inputs/BareInput';
import {IconButton} from '../../components/inputs/IconButton';
import {RADIUS, SPACING} from '../../theme/metrics';
import {MAX_FIXED_FONT_SCALE} from '../../theme/typography';

interface SearchInputProps {
  text: string;
  onChangeText: (text: string) => void;
  autoFocus: boolean;
}

export function SearchInput({text, onChangeText, autoFocus}: SearchInputProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <BareInput
        aria-label="Search"
        placeholder="Reference, number, name"
        value={text}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon="close"
          label="Clear search"
          size={20}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  container: {
    flex: 1,
    flexDirection: 'row',
    marginVertical: 6,
    borderRadius: RADIUS.button,
    backgroundColor: colors.card,
  },
  input: {flex: 1, paddingLeft: SPACING.md},
}));
