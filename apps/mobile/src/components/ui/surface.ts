/** What a component is drawn on: the light ground, or video and the dark stage. */
export type Surface = 'light' | 'dark';
