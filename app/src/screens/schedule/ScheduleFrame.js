import PropTypes from 'prop-types';

import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';

/** The header and scrolling body that every state of the Schedule screen shares. */
export function ScheduleFrame({ headerActions, onRefresh, children }) {
    return (
        <Screen title="Schedule" headerActions={headerActions}>
            <ScreenScrollView onRefresh={onRefresh}>{children}</ScreenScrollView>
        </Screen>
    );
}

ScheduleFrame.propTypes = {
    headerActions: PropTypes.node,
    onRefresh: PropTypes.func,
    children: PropTypes.node.isRequired,
};
