import {
  meSchema,
  updateUserRequestSchema,
  userSchema,
  type Me,
  type UpdateUserRequest,
  type User,
} from '@garbi/shared';
import { Body, Controller, Delete, Get, HttpCode, HttpStatus, Patch } from '@nestjs/common';
import { CurrentUserId } from '../access/access.decorators';
import { ResponseSchema } from '../http/route-decorators';
import { AccountDeletionService } from './account-deletion.service';
import { DataExportService, type DataExport } from './data-export.service';
import { UsersService } from './users.service';

@Controller('me')
export class UsersController {
  constructor(
    private readonly users: UsersService,
    private readonly dataExport: DataExportService,
    private readonly accountDeletion: AccountDeletionService,
  ) {}

  @Get()
  @ResponseSchema(meSchema)
  getMe(@CurrentUserId() userId: string): Promise<Me> {
    return this.users.getMe(userId);
  }

  @Patch()
  @ResponseSchema(userSchema)
  updateUser(
    @CurrentUserId() userId: string,
    @Body({ schema: updateUserRequestSchema }) request: UpdateUserRequest,
  ): Promise<User> {
    return this.users.updateUser(userId, request);
  }

  @Get('export')
  exportData(@CurrentUserId() userId: string): Promise<DataExport> {
    return this.dataExport.exportData(userId);
  }

  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  deleteAccount(@CurrentUserId() userId: string): Promise<void> {
    return this.accountDeletion.deleteAccount(userId);
  }
}
