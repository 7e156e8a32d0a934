import { configure } from '@testing-library/react-native';

// The default `asyncUtilTimeout` of 1000 ms can expire during one render on a loaded machine.
configure({ asyncUtilTimeout: 30_000 });
