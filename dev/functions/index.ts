import {createFunctions} from '../../functions/src/createFunctions';
import {createDevContext} from './createDevContext';

export = createFunctions(createDevContext);
