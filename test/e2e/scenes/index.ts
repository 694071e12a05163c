import { scenes as capture } from './capture';
import { scenes as categories } from './categories';
import { scenes as lists } from './lists';
import { scenes as map } from './map';
import { scenes as sharing } from './sharing';
import { scenes as sync } from './sync';

export const SCENES_BY_TOPIC = { capture, categories, lists, map, sharing, sync };
