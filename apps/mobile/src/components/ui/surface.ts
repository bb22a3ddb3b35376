/** What a component is drawn on: the light background, or video and the dark stage. */
export type Surface = 'light' | 'dark';
