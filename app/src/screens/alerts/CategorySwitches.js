import PropTypes from 'prop-types';
import { Fragment } from 'react';

import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { useAlertSubscriptions } from '../../hooks/useAlertSubscriptions';
import { isSubscribed } from '../../lib/alertSubscriptions';
import { SEVERITY_STYLES } from './severityStyles';

const SECTIONS = [
    { severity: 'advisory', title: 'Advisories' },
    { severity: 'info', title: 'Information' },
];

const CATEGORY_ICONS = {
    safety: 'shield-outline',
    weather: 'thunderstorm-outline',
    transit: 'bus-outline',
    closures: 'construct-outline',
    'campus-life': 'people-outline',
    'it-services': 'laptop-outline',
};

export function CategorySwitches({ campusId, categories }) {
    const { subscriptions, setSubscribed } = useAlertSubscriptions();

    return SECTIONS.map(({ severity, title }) => (
        <Fragment key={severity}>
            <SectionHeader title={title} />
            <RowGroup>
                {categories
                    .filter(category => category.severity === severity)
                    .map(({ id, label }) => (
                        <SwitchRow
                            key={id}
                            title={label}
                            icon={CATEGORY_ICONS[id] ?? SEVERITY_STYLES[severity].icon}
                            tone={SEVERITY_STYLES[severity].tone}
                            value={isSubscribed(subscriptions, campusId, id)}
                            onValueChange={isEnabled => setSubscribed(campusId, id, isEnabled)}
                        />
                    ))}
            </RowGroup>
        </Fragment>
    ));
}

CategorySwitches.propTypes = {
    campusId: PropTypes.string.isRequired,
    categories: PropTypes.arrayOf(
        PropTypes.shape({
            id: PropTypes.string.isRequired,
            label: PropTypes.string.isRequired,
            severity: PropTypes.string.isRequired,
        }),
    ).isRequired,
};
