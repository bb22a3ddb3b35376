// Import this before axios, which chooses its adapter as it loads.
import XMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';

globalThis.XMLHttpRequest = XMLHttpRequest;
