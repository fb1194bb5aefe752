import './random';
import { z } from 'zod';

// Zod would otherwise compile its checks with `eval`, which the content security policy forbids.
z.config({ jitless: true });
