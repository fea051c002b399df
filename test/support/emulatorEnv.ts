import { ADMIN_ENV } from '../../dev/localServices';

Object.assign(process.env, ADMIN_ENV);
