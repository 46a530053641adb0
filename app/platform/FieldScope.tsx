export { Fragment as FieldScope } from 'react';
