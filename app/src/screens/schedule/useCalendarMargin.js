import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { spacing } from '../../theme/tokens';

/**
 * Returns the horizontal margin of a calendar card. On a narrow screen it is negative, because the
 * 44 dp day columns do not fit between the page margins.
 */
export function useCalendarMargin() {
    return useIsNarrowScreen() ? -spacing.md : 0;
}
