import PropTypes from 'prop-types';

import { splitParagraphs } from '../lib/text';
import { AppText } from './AppText';

/** Renders plain `text` for reading. Blank lines separate paragraphs, and markup stays text. */
export function Paragraphs({ text }) {
    return splitParagraphs(text).map((paragraph, index) => (
        <AppText key={index} variant="reading" selectable>
            {paragraph}
        </AppText>
    ));
}

Paragraphs.propTypes = {
    text: PropTypes.string.isRequired,
};
