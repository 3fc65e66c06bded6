import PropTypes from 'prop-types';

import { queryPropType } from './propTypes';
import { QueryContent } from './QueryContent';
import { ScreenScrollView } from './ScreenScrollView';

/** A scrolling screen body for one query, with pull to refresh. */
export function QueryScrollView({ query, skeleton, header, footer, children }) {
    return (
        <ScreenScrollView onRefresh={query.refetch}>
            {header}
            <QueryContent query={query} skeleton={skeleton}>
                {children}
            </QueryContent>
            {footer}
        </ScreenScrollView>
    );
}

QueryScrollView.propTypes = {
    query: queryPropType.isRequired,
    skeleton: PropTypes.node,
    header: PropTypes.node,
    footer: PropTypes.node,
    children: PropTypes.func.isRequired,
};
