ALTER TABLE "centres" ADD COLUMN "country" text;
