export { getModelErrorText } from '@contracts/modelErrorText';
