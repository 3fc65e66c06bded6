import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';

import { Button } from '../components/Button';
import { Placeholder } from '../components/Placeholder';
import { Screen } from '../components/Screen';
import { ScreenScrollView } from '../components/ScreenScrollView';
import { useClearCache } from '../hooks/useClearCache';

export function ScreenFailure({ onRetry }) {
    const navigation = useNavigation();
    const clearCache = useClearCache();
    return (
        <Screen title="Campus Guide">
            <ScreenScrollView>
                <Placeholder
                    icon="alert-circle-outline"
                    tone="error"
                    title="This screen stopped working"
                    hint="Your favourites and settings are safe."
                    actionLabel="Try again"
                    onActionPress={onRetry}
                >
                    <Button
                        variant="text"
                        label="Clear cache and try again"
                        onPress={() => clearCache().finally(onRetry)}
                    />
                    <Button
                        variant="danger"
                        label="Open Emergency"
                        onPress={() => navigation.navigate('Emergency')}
                    />
                </Placeholder>
            </ScreenScrollView>
        </Screen>
    );
}

ScreenFailure.propTypes = {
    onRetry: PropTypes.func.isRequired,
};
