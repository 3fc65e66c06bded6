import { Placeholder } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';

/** The whole Schedule screen for a user who has no schedule to see. */
export function SchedulePlaceholder(placeholderProps) {
    return (
        <Screen title="Schedule">
            <ScreenScrollView>
                <Placeholder {...placeholderProps} />
            </ScreenScrollView>
        </Screen>
    );
}
