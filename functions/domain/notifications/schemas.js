import Joi from 'joi';

export const deviceTokenSchema = Joi.object({ token: Joi.string().min(16).max(4096).required() });

export const deviceSchema = deviceTokenSchema.keys({
  platform: Joi.valid('ios', 'android').required(),
  apnsEnvironment: Joi.valid('sandbox', 'production', null).default(null),
  channelSet: Joi.number().integer().min(0).default(0),
});
