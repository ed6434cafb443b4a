/** A value of the `data-tone` attribute, for which global.css sets `--tone-container` and `--tone-text`. */
export type Tone = 'neutral' | 'success' | 'info' | 'warning' | 'error';
