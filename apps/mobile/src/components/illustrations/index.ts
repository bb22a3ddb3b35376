export { PanelIllustration } from './PanelIllustration';
export { SiteIllustration } from './SiteIllustration';
