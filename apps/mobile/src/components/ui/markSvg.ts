/** The content of assets/mark.svg, which Metro cannot import as text. A test keeps them equal. */
export const MARK_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64">
  <rect id="tile" width="64" height="64" rx="15" fill="#136BBE"/>
  <g id="glyph" fill="#FFFFFF" transform="rotate(-18 32 32)">
    <rect x="11" y="15" width="42" height="6" rx="3"/>
    <path fill-rule="evenodd" d="M17 24h30a2 2 0 0 1 2 2v8a17 17 0 0 1-34 0v-8a2 2 0 0 1 2-2zm17 4.5a9 9 0 1 0 0 18 9 9 0 0 0 0-18z"/>
    <circle cx="37" cy="35.5" r="3"/>
  </g>
</svg>
`;
