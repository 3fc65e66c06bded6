import PropTypes from 'prop-types';

import { queryPropType } from './propTypes';
import { QueryContent } from './QueryContent';
import { ScreenScrollView } from './ScreenScrollView';

/** A scrolling screen body for one query, with pull to refresh. */
export function QueryScrollView({ query, subject, skeleton, header, footer, children }) {
    return (
        <ScreenScrollView onRefresh={query.refetch}>
            {header}
            <QueryContent query={query} subject={subject} skeleton={skeleton}>
                {children}
            </QueryContent>
            {footer}
        </ScreenScrollView>
    );
}

QueryScrollView.propTypes = {
    query: queryPropType.isRequired,
    subject: PropTypes.string.isRequired,
    skeleton: PropTypes.node,
    header: PropTypes.node,
    footer: PropTypes.node,
    children: PropTypes.func.isRequired,
};
