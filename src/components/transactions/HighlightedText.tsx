import type {Highlight} from '../../domain/searchHighlight';
import {usePalette} from '../../theme/appTheme';
import {AppText} from '../AppText';

/** Must be inside a caption `AppText`. */
export function HighlightedText({prefix, match, suffix}: Highlight) {
  const palette = usePalette();
  return (
    <>
      {prefix}
      <AppText variant="label" style={{backgroundColor: palette.highlight}}>
        {match}
      </AppText>
      {suffix}
    </>
  );
}
